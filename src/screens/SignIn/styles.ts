import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  secondaryAction: {flexGrow: 1},
});

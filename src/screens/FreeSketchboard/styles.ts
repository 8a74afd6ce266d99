import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  sizePicker: {flexGrow: 1},
});

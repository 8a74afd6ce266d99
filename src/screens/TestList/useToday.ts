import {useFocusEffect} from '@react-navigation/native';
import dayjs from 'dayjs';
import {useState} from 'react';
import {AppState} from 'react-native';

function getToday(): string {
  return dayjs().format('YYYY-MM-DD');
}

/** Returns the local date, read again whenever the user returns to the screen or the app. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);
  useFocusEffect(() => {
    setToday(getToday());
    const subscription = AppState.addEventListener('change', () =>
      setToday(getToday()),
    );
    return () => subscription.remove();
  });
  return today;
}

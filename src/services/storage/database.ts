import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const database = createAsyncStorage('going-twice');

import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const gameStorage = createAsyncStorage('tallyward-games');
export const cardStorage = createAsyncStorage('tallyward-cards');
export const artworkStorage = createAsyncStorage('tallyward-artwork');

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** What the dev panel has set. The stand-ins read it each time that they are called. */
export const controls = createStore(
  persist(() => ({ position: 'atField', fieldName: '東京サバゲパーク', mediaStore: 'firestore' }), {
    name: 'dev:controls',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

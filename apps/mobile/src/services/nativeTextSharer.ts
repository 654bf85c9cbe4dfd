import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { TextSharer } from './textSharer.ts';

export function createNativeTextSharer(): TextSharer {
  return {
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('The clipboard rejected the write');
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}

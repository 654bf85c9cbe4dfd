import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height that the header, a reply and all controls need at a font scale of 1. */
const FULL_LAYOUT_HEIGHT = 480;

/** True while the keyboard leaves too little room for both the last reply and the secondary controls. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return keyboardHeight > 0 && height - keyboardHeight < FULL_LAYOUT_HEIGHT * fontScale;
}

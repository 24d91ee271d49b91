import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ScrollContent } from '@/components/ui/ScrollContent';

const FRAME_HEIGHT = 640;

function reportHeight(text, height) {
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });
}

test.each([
  { footerHeight: 137, keyboardHeight: 0, expectedPinned: true },
  { footerHeight: 260, keyboardHeight: 0, expectedPinned: false },
  { footerHeight: 75, keyboardHeight: 300, expectedPinned: true },
  { footerHeight: 137, keyboardHeight: 300, expectedPinned: false },
])(
  'a $footerHeight px footer with a $keyboardHeight px keyboard is pinned: $expectedPinned',
  ({ footerHeight, keyboardHeight, expectedPinned }) => {
    useKeyboardState.mockImplementation((selector) => selector({ height: keyboardHeight }));
    render(
      <ScrollContent footer={<Text>Save</Text>}>
        <Text>Plot name</Text>
      </ScrollContent>,
    );
    reportHeight('Plot name', FRAME_HEIGHT);
    reportHeight('Save', footerHeight);

    const scrollView = screen.UNSAFE_getByType(ScrollView);
    expect(within(scrollView).queryByText('Save') === null).toBe(expectedPinned);
    // The focused field must clear a pinned footer as well as the keyboard.
    expect(scrollView.props.bottomOffset > footerHeight).toBe(expectedPinned);
  },
);

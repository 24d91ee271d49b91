import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { TextField } from '@/components/ui/TextField';

const ERROR = 'Dose must be above 0';

test("a screen reader announces a field's error once", () => {
  render(<TextField label="Dose" error={ERROR} />);
  screen.rerender(<TextField label="Dose" value="0" error={ERROR} />);

  expect(screen.getByText(ERROR)).toHaveProp('accessibilityLiveRegion', 'polite');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[ERROR, { queue: true }]] : [],
  );
});

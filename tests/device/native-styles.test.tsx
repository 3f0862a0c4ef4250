import { execFileSync } from 'node:child_process';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { AmountInput } from '@/components/ui/amount-input';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

// The browser preview uses real CSS. Only these tests run NativeWind's compiler for a phone.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test.each([
  ['light', 'rgba(255, 255, 255, 1)'],
  ['dark', 'rgba(21, 23, 24, 1)'],
])('follows a change to the %s palette', (scheme, backgroundColor) => {
  render(<View testID="page" className="bg-background" />);

  act(() => colorScheme.set(scheme));

  expect(screen.getByTestId('page')).toHaveStyle({ backgroundColor });
});

test("stretches a sheet's translucent backdrop over the screen", () => {
  render(<View testID="backdrop" className="absolute inset-0 bg-scrim/50" />);

  expect(screen.getByTestId('backdrop')).toHaveStyle({
    position: 'absolute',
    inset: 0,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  });
});

test('selects a weight by its font family alone, as Android requires', () => {
  render(<Text variant="heading">Invoices</Text>);

  expect(screen.getByText('Invoices').props.style).toEqual({
    color: 'rgba(17, 24, 28, 1)',
    fontFamily: 'Inter-Bold',
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: expect.closeTo(-0.3),
  });
});

test('dims a button while it is pressed', () => {
  render(<Button label="Send" onPress={jest.fn()} />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.7);
});

test("keeps an input's own style beside its classes", () => {
  render(<AmountInput label="Amount" value="" />);

  expect(screen.getByLabelText('Amount')).toHaveProp('textAlign', 'center');
  expect(screen.getByLabelText('Amount')).toHaveStyle({ fontSize: 48, includeFontPadding: false });
});

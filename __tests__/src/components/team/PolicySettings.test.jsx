import { render, screen } from '@testing-library/react-native';
import { STANDARD_POLICY } from '../../../../functions/domain/policies';
import { PolicySettings } from '../../../../src/components/team/PolicySettings';

const policy = { ...STANDARD_POLICY, casualWeeksPerYear: 46 };

test('shows both values only for a setting that differs from currentPolicy', () => {
  render(<PolicySettings policy={policy} currentPolicy={STANDARD_POLICY} />);

  expect(screen.getByText(/→/)).toHaveTextContent('52 → 46');
});

test('shows no change without a currentPolicy', () => {
  render(<PolicySettings policy={policy} />);

  expect(screen.queryByText(/→/)).not.toBeOnTheScreen();
});

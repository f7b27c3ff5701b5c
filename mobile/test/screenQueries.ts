import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import type { ReactTestInstance } from 'react-test-renderer';

const PRICE_ROW_PATTERN = /^(France|Germany|Italy|Poland|Spain|Sweden|United Kingdom), /;
/** A card or row, but not its bookmark button or a setting. */
const PRODUCT_LABEL_PATTERN = /^[^,:]+, .*(, |Not available|Out of stock)/;

export function isOnScreen(element: ReactTestInstance): boolean {
  return !isHiddenFromAccessibility(element);
}

export function listLabels(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(getLabel);
}

/** The rows of Product detail's table, from top to bottom. */
export function listPriceRows(): string[] {
  return listLabels(PRICE_ROW_PATTERN);
}

/** The label of each card or row. A recycling list renders its cells in no fixed order. */
export function listProductLabels(): string[] {
  return sortBy(screen.queryAllByLabelText(PRODUCT_LABEL_PATTERN), getItemIndex).map(getLabel);
}

export function listProductTitles(): string[] {
  return listProductLabels().map((label) => label.replace(/,.*/, ''));
}

export function listRecentSearches(): string[] {
  return listLabels(/from recent searches$/).map((label) =>
    label.replace(/^Remove (.*) from recent searches$/, '$1'),
  );
}

/** Replaces the no-break spaces of formatted prices with ordinary spaces. */
function getLabel({ props }: ReactTestInstance): string {
  const label: string = props['aria-label'] ?? props.accessibilityLabel;
  return label.replace(/\s/g, ' ');
}

function getItemIndex(element: ReactTestInstance | null): number {
  if (!element) throw new Error('The element is not in a list');
  return element.props.index ?? getItemIndex(element.parent);
}

import type { IconName } from './AppIcon';

const CATEGORY_ICONS: Record<string, IconName> = {
  electronics: 'headphones',
  home: 'sofa-outline',
  kitchen: 'pot-steam-outline',
  toys: 'puzzle-outline',
  sports: 'bike',
  fashion: 'tshirt-crew-outline',
  beauty: 'lipstick',
  diy: 'hammer-wrench',
  books: 'book-open-variant',
  food: 'food-apple-outline',
};

export function getCategoryIconName(categoryId: string): IconName {
  return CATEGORY_ICONS[categoryId] ?? 'package-variant-closed';
}

import defaultCategories from '../assets/defaultCategories.json';
import type {CategoryNames, RegistrationType} from './registration';

export interface Category {
  key: string;
  type: RegistrationType;
  names: CategoryNames;
}

/** What the server gives a new organisation; used until the first pull. */
export const DEFAULT_CATEGORIES: Category[] = defaultCategories.map(
  ({key, type, nameEn, nameNb}) => ({
    key,
    type: type as RegistrationType,
    names: {en: nameEn, nb: nameNb},
  }),
);

export function findCategoryNames(
  categories: readonly Category[],
  key: string,
): CategoryNames | null {
  return categories.find(category => category.key === key)?.names ?? null;
}

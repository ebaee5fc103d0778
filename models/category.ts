import defaultCategories from '../assets/defaultCategories.json';
import type {CategoryNames, RegistrationType} from './registration';

export interface Category {
  key: string;
  type: RegistrationType;
  names: CategoryNames;
  /** It cannot be chosen, but older registrations still show its name. */
  isDeleted: boolean;
}

/** What the server gives a new organisation; used until the first pull. */
export const DEFAULT_CATEGORIES: Category[] = defaultCategories.map(
  ({key, type, nameEn, nameNb}) => ({
    key,
    type: type as RegistrationType,
    names: {en: nameEn, nb: nameNb},
    isDeleted: false,
  }),
);

export function findCategoryNames(
  categories: readonly Category[],
  key: string,
): CategoryNames | null {
  return categories.find(category => category.key === key)?.names ?? null;
}

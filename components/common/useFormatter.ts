import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Formatter} from '../../locales/Formatter';
import {useDependencies} from './DependenciesContext';

export function useFormatter(): Formatter {
  const {i18n} = useTranslation();
  const {clock} = useDependencies().device;
  return useMemo(() => new Formatter(i18n, clock), [clock, i18n]);
}

import {useTranslation} from 'react-i18next';
import {Formatter} from '../../locales/Formatter';
import {useDependencies} from './DependenciesContext';

export function useFormatter(): Formatter {
  const {i18n} = useTranslation();
  const {device} = useDependencies();
  return new Formatter(i18n, device.clock);
}

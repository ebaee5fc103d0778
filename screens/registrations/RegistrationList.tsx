import type {ReactElement} from 'react';
import type {Registration, RegistrationFilter} from '../../models/registration';
import {useRegistrationPagesInfiniteQuery} from '../../redux/queries/registrationQueries';
import DayList from '../common/DayList';
import RegistrationRow from './RegistrationRow';

interface RegistrationListProps {
  filter: RegistrationFilter;
  header: ReactElement;
  emptyState: ReactElement;
  /** The height in dp that a floating button covers. */
  bottomInset?: number;
}

const RegistrationList = ({filter, ...listProps}: RegistrationListProps) => (
  <DayList<Registration>
    {...listProps}
    testID="registration-list"
    query={useRegistrationPagesInfiniteQuery(filter)}
    getTime={registration => registration.createdAt}
    renderItem={registration => <RegistrationRow registration={registration} />}
  />
);

export default RegistrationList;

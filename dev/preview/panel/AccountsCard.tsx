import {mdiAccountKey} from '@mdi/js';
import {DEMO_PASSWORD, listDemoLogins} from '../../demoLogins';
import ActionForm from './ActionForm';
import Card from './Card';
import type {ControlsProps} from './useControlState';

const AccountsCard = ({controls: {services}}: ControlsProps) => (
  <Card title="Test logins" iconPath={mdiAccountKey}>
    <p>
      Every account has the password <b>{DEMO_PASSWORD}</b>.
    </p>
    <ActionForm
      buttonText="Use account"
      onSubmit={email => services.session.signIn(email, DEMO_PASSWORD)}>
      <select name="value" aria-label="Account">
        {listDemoLogins().map(({email, description}) => (
          <option key={email} title={description}>
            {email}
          </option>
        ))}
      </select>
    </ActionForm>
  </Card>
);

export default AccountsCard;

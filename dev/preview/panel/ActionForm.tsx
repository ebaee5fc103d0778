import {useState, type ReactNode} from 'react';

interface Props {
  buttonText: string;
  /** One input, named `value`. */
  children: ReactNode;
  onSubmit(value: string): Promise<void>;
}

const ActionForm = ({buttonText, children, onSubmit}: Props) => {
  const [errorText, setErrorText] = useState('');
  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        setErrorText('');
        const value = String(new FormData(event.currentTarget).get('value'));
        onSubmit(value).catch(error => setErrorText(error.message));
      }}>
      <div className="row">
        {children}
        <button>{buttonText}</button>
      </div>
      {errorText && <p role="alert">{errorText}</p>}
    </form>
  );
};

export default ActionForm;

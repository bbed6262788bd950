import { useId } from 'preact/hooks';
import type { FormErrors } from '../hooks/useForm';

interface FieldProps {
  label: string;
  name: string;
  errors: FormErrors;
  kind?: keyof typeof INPUT_ATTRIBUTES;
  defaultValue?: string;
}

const INPUT_ATTRIBUTES = {
  text: { type: 'text', autoComplete: 'off' },
  decimal: { type: 'text', autoComplete: 'off', inputMode: 'decimal' },
  dateTime: { type: 'datetime-local', max: '9999-12-31T23:59' },
  password: { type: 'password', autoComplete: 'current-password' },
} as const;

export const Field = ({ label, name, errors, kind = 'text', defaultValue }: FieldProps) => {
  const id = useId();
  const error = errors[name];
  return (
    <div class="field">
      <label for={id}>{label}</label>
      <input
        {...INPUT_ATTRIBUTES[kind]}
        id={id}
        name={name}
        defaultValue={defaultValue}
        aria-invalid={error !== undefined}
        aria-describedby={error && `${id}-error`}
      />
      {error && (
        <p id={`${id}-error`} class="error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
};

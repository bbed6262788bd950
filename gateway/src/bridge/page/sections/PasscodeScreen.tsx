import { submitPasscode } from '../api';
import { Field } from '../components/Field';
import { Notice } from '../components/Notice';
import { useForm } from '../hooks/useForm';

export const PasscodeScreen = ({ onUnlock }: { onUnlock: () => void }) => {
  const { errors, formProps } = useForm(getField =>
    submitPasscode(getField('passcode')).then(onUnlock),
  );
  return (
    <main class="passcode-screen">
      <img src="/icon.svg" alt="" width={96} height={96} />
      <h1>Headland Bridge</h1>
      <p>The ship’s link to its managers ashore</p>
      <form class="card stack" {...formProps}>
        <Field label="Passcode" name="passcode" kind="password" errors={errors} />
        {errors.form && <Notice tone="alarm">{errors.form}</Notice>}
        <button type="submit">Unlock</button>
      </form>
    </main>
  );
};

import type { ComponentChildren } from 'preact';
import { useRef } from 'preact/hooks';
import { useForm, type FieldReader, type FormErrors } from '../hooks/useForm';
import { Notice } from './Notice';

interface DialogButtonProps {
  label: string;
  title: string;
  confirmLabel: string;
  isAlarm?: boolean;
  onConfirm: (getField: FieldReader) => Promise<void>;
  renderContent: (errors: FormErrors) => ComponentChildren;
}

/** A button whose action is confirmed in a dialog. Cancelling keeps what was typed there. */
export const DialogButton = ({
  label,
  title,
  confirmLabel,
  isAlarm,
  onConfirm,
  renderContent,
}: DialogButtonProps) => {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const closeDialog = () => dialogRef.current?.close();
  const { errors, formProps } = useForm(getField => onConfirm(getField).then(closeDialog));

  return (
    <>
      <button
        type="button"
        class={isAlarm ? 'alarm large' : 'outlined'}
        onClick={() => dialogRef.current?.showModal()}
      >
        {label}
      </button>
      <dialog ref={dialogRef} aria-label={title}>
        <form class="stack" {...formProps}>
          {/* Takes the focus, so that a second press of Enter does not confirm. */}
          <h3 tabIndex={-1}>{title}</h3>
          {renderContent(errors)}
          {errors.form && <Notice tone="alarm">{errors.form}</Notice>}
          <button type="submit" class={isAlarm ? 'alarm' : undefined}>
            {confirmLabel}
          </button>
          <button type="button" class="secondary" onClick={closeDialog}>
            Cancel
          </button>
        </form>
      </dialog>
    </>
  );
};

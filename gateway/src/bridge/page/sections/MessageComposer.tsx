import { countCodePoints, LIMITS } from '@headland/contract';
import type { TargetedKeyboardEvent } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { v4 as createUuid } from 'uuid';
import { submitCommand, useForm } from '../hooks/useForm';

const DRAFT_STORAGE_KEY = 'headland.bridgeDraft';

interface MessageComposerProps {
  /** A reply marks the messages up to this index as read. */
  lastReadIndex: number;
  onTestSound: () => void;
}

/** The id changes with the text, so that a retry of the same text is stored once. */
const createDraft = (body: string) => ({ id: createUuid(), body });

const submitOnEnter = (event: TargetedKeyboardEvent<HTMLTextAreaElement>): void => {
  if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) {
    event.preventDefault();
    event.currentTarget.form?.requestSubmit();
  }
};

export const MessageComposer = ({ lastReadIndex, onTestSound }: MessageComposerProps) => {
  const [draft, setDraft] = useState(() =>
    createDraft(sessionStorage.getItem(DRAFT_STORAGE_KEY) ?? ''),
  );
  useEffect(() => sessionStorage.setItem(DRAFT_STORAGE_KEY, draft.body), [draft.body]);

  const { errors, formProps } = useForm(async () => {
    await submitCommand('sendMessage', { ...draft, lastReadIndex });
    // Text that was typed while the message was being saved stays.
    setDraft(current => (current === draft ? createDraft('') : current));
  });
  const error = errors.body ?? errors.form;
  const characterCount = countCodePoints(draft.body);

  return (
    <form class="stack" {...formProps} onReset={event => event.preventDefault()}>
      <div class="field">
        <label for="message">Message to shore</label>
        <textarea
          id="message"
          rows={2}
          dir="auto"
          enterkeyhint="send"
          value={draft.body}
          aria-invalid={errors.body !== undefined}
          aria-describedby={error && 'message-error'}
          onInput={event => setDraft(createDraft(event.currentTarget.value))}
          onKeyDown={submitOnEnter}
        />
        {error && (
          <p id="message-error" class="error" role="alert">
            {error}
          </p>
        )}
      </div>
      <div class="composer-actions">
        <span class={characterCount > LIMITS.chatBodyLength ? 'error' : 'caption'}>
          {characterCount}/{LIMITS.chatBodyLength}
        </span>
        <button type="button" class="plain" onClick={onTestSound}>
          Test sound
        </button>
        <button type="submit">Send</button>
      </div>
    </form>
  );
};

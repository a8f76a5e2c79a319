/** A failure with its cause, and "Try again" if there is an `onRetry`. */
import { describeError } from '@/domain/errors';
import Button from './Button';
import StateMessage from './StateMessage';

export default function ErrorState({ title, error, onRetry, children }) {
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="pink"
      title={title}
      message={describeError(error)}
    >
      {onRetry && <Button label="Try again" onPress={onRetry} />}
      {children}
    </StateMessage>
  );
}

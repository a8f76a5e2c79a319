/** A pushed screen whose whole body is one empty, loading or error state. */
import Header from './Header';
import Screen from './Screen';
import ScrollBody from './ScrollBody';

export default function MessageScreen({ title, children }) {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

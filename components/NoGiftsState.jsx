/** The empty state of a tab that lists gifts, with the way to the People tab. */
import { useNavigation } from '@react-navigation/native';
import Button from './Button';
import ScrollBody from './layout/ScrollBody';
import StateMessage from './StateMessage';

export default function NoGiftsState({ children, ...messageProps }) {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <StateMessage {...messageProps}>
        <Button label="Go to People" onPress={() => navigation.navigate('People')} />
        {children}
      </StateMessage>
    </ScrollBody>
  );
}

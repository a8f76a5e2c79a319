/** A person's card that reveals Delete on a swipe. Screen readers get Delete as an action. */
import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '@/components/Icon';
import PersonCard from '@/components/people/PersonCard';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function SwipeablePersonRow({ summary, tone, onOpen, onDelete }) {
  const palette = usePalette();
  const swipeableRef = useRef(null);
  const isSwipedRef = useRef(false);
  const { recipient } = summary;

  // A new callback would rebuild the gesture.
  const markSwiped = useCallback(() => {
    isSwipedRef.current = true;
  }, []);
  const markClosed = useCallback(() => {
    isSwipedRef.current = false;
  }, []);

  // A recycled row would otherwise stay open for the next person.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return () => {
      swipeable.reset();
      isSwipedRef.current = false;
    };
  }, [recipient.id]);

  function handlePress() {
    if (!isSwipedRef.current) onOpen(recipient);
  }

  async function handleDelete() {
    if (!(await onDelete(recipient))) swipeableRef.current?.close();
  }

  const renderDeleteAction = () => (
    <View aria-hidden style={styles.actions}>
      <Touchable
        label={`Delete ${recipient.name}`}
        tabIndex={-1}
        onPress={handleDelete}
        style={[styles.delete, { backgroundColor: palette.danger }]}
      >
        <Icon name="trash-outline" color="background" />
        <Text variant="tab" color="background">
          Delete
        </Text>
      </Touchable>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={markSwiped}
      onSwipeableClose={markClosed}
      renderRightActions={renderDeleteAction}
      containerStyle={styles.row}
    >
      <PersonCard
        summary={summary}
        tone={tone}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleDelete}
        onPress={handlePress}
      />
    </ReanimatedSwipeable>
  );
}

export default memo(SwipeablePersonRow);

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm, borderRadius: radii.row },
  actions: { paddingLeft: spacing.sm },
  delete: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: 84,
    borderRadius: radii.row,
  },
});

/** Draws the open dialogs above `children`. A screen reader reaches only the topmost layer. */
import { StyleSheet, View } from 'react-native';
import { useOpenDialogs } from '@/context/DialogContext';
import ActionMenu from './ActionMenu';
import ConfirmDialog from './ConfirmDialog';
import ProgressDialog from './ProgressDialog';
import PromptDialog from './PromptDialog';
import WheelDialog from './WheelDialog';

const DIALOG_COMPONENTS = {
  confirm: ConfirmDialog,
  menu: ActionMenu,
  progress: ProgressDialog,
  prompt: PromptDialog,
  wheel: WheelDialog,
};

export default function DialogHost({ children }) {
  const dialogs = useOpenDialogs();
  return (
    <>
      <View aria-hidden={dialogs.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialogs.map(({ id, type, props }, index) => {
        const Dialog = DIALOG_COMPONENTS[type];
        return (
          <View
            key={id}
            role="dialog"
            aria-label={props.title}
            aria-hidden={index < dialogs.length - 1}
            style={StyleSheet.absoluteFill}
          >
            <Dialog {...props} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

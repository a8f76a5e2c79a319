import { useNavigation } from '@react-navigation/native';
import { useDevice } from '@/context/DeviceContext';
import { usePendingImport } from '@/context/PendingImportContext';
import { readPickedList } from '@/workflows/listImport';
import { useTask } from './useTask';

/** Returns the actions that open the document picker for a list file or a backup. */
export function useFilePickers() {
  const navigation = useNavigation();
  const device = useDevice();
  const { startImport } = usePendingImport();
  const runTask = useTask();

  const pickFile = (openFile) =>
    runTask("The file wasn't opened", async () => {
      const uri = await device.files.pickDocument();
      if (uri) openFile(uri);
    });

  return {
    pickListFile: () => pickFile((uri) => startImport(readPickedList(device, uri))),
    pickBackup: () => pickFile((uri) => navigation.navigate('Restore', { uri })),
  };
}

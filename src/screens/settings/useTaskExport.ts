import { useState } from 'react';

import { useClient, useFeedback, useServices } from '../../hooks/useApp';
import { createExportFile } from '../../store/taskExport';

interface TaskExport {
  /** True until the share sheet closes. Android rejects a second share request meanwhile. */
  isExporting: boolean;
  exportTasks: () => Promise<void>;
}

export function useTaskExport(): TaskExport {
  const { listStore } = useClient();
  const { sharing, crashReporter } = useServices();
  const feedback = useFeedback();
  const [isExporting, setIsExporting] = useState(false);

  async function exportTasks(): Promise<void> {
    setIsExporting(true);
    try {
      const file = createExportFile(listStore.getState());
      if (file) await sharing.shareFile(file);
      else feedback.showMessage('There are no tasks to export yet.');
    } catch (cause) {
      crashReporter.reportError(new Error('Sharing the export file failed', { cause }));
      feedback.showMessage('Couldn’t export your tasks.', {
        label: 'Retry',
        onPress: () => void exportTasks(),
      });
    }
    setIsExporting(false);
  }

  return { isExporting, exportTasks };
}

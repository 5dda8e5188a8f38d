import type { ImportPlan, Source } from '@fourmost/core/import';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { ImportLoading } from '../../components/transfer/ImportFrame';
import { ImportPreview } from '../../components/transfer/ImportPreview';
import { ImportProgress } from '../../components/transfer/ImportProgress';
import { ImportRefused } from '../../components/transfer/ImportRefused';
import { ImportResult } from '../../components/transfer/ImportResult';
import { ImportStart } from '../../components/transfer/ImportStart';
import { usePickedFile } from '../../components/transfer/usePickedFile';
import { useFeedback } from '../../hooks/useFeedback';
import { useHistory } from '../../hooks/useRecords';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { errorText } from '../../locales/errorText';
import { runImport, undoImport } from '../../store/importing';
import { selectImportRun, type ImportRun } from '../../store/slices/importSlice';

export default function ImportScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm, notify } = useFeedback();
  const run = useAppSelector(selectImportRun);
  // A finished task counts as imported already, so the preview waits for those too.
  const hasEverything = useHistory();
  const { picked, setPicked, pick } = usePickedFile();
  const open = (source: Source) => setPicked({ stage: 'open', source });

  function start({ name }: Source, plan: ImportPlan) {
    setPicked({ stage: 'confirmed' });
    void dispatch(runImport(name, plan));
  }

  async function undo(last: ImportRun) {
    const error = await dispatch(undoImport(last));
    notify({ message: error ? errorText(t, error) : t('transfer.undo.done') });
  }

  /** By now the user may have worked on what was imported. */
  async function askToUndo(last: ImportRun) {
    const isSure = await confirm({
      icon: RotateCcw,
      color: 'danger',
      title: t('transfer.undo.question'),
      message: t('transfer.undo.message', { name: last.fileName }),
      confirmLabel: t('common.undo'),
    });
    if (isSure) await undo(last);
  }

  if (run && run.phase !== 'saved') return <ImportProgress run={run} />;
  if (run && picked.stage === 'confirmed')
    return <ImportResult run={run} onPick={pick} onUndo={undo} />;
  if (picked.stage === 'refused') {
    const { refusal, source } = picked;
    return (
      <ImportRefused
        refusal={refusal}
        onPick={pick}
        onNameColumns={source && (() => open(source))}
      />
    );
  }
  if (picked.stage === 'open' && hasEverything) {
    const { source } = picked;
    return (
      <ImportPreview
        source={source}
        onCorrect={open}
        onPick={pick}
        onConfirm={(plan) => start(source, plan)}
      />
    );
  }
  if (picked.stage === 'open' || picked.stage === 'reading') return <ImportLoading />;
  return <ImportStart lastRun={run} onPick={pick} onUndo={askToUndo} />;
}

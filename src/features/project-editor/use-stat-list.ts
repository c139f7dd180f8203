import { useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { statNameSchema } from '../../domain/field-schemas';
import { createStatDraft, type StatDraft } from '../../domain/project-draft';
import { MAX_ACTIVE_STAT_COUNT, pickStatColor } from '../../domain/stat';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLocale } from '../../hooks/use-locale';
import { toStatFormValues, type ProjectFormApi } from './project-form-schema';

const ARCHIVE_ACTION = { label: 'Archive', isDestructive: false };
const DELETE_ACTION = { label: 'Delete with entries', isDestructive: true };

interface StatList {
  activeStatKeys: string[];
  archivedStats: StatDraft[];
  /** Set after the limit blocked an addition or a restore. */
  limitMessage: string | undefined;
  addStat: () => void;
  moveStat: (index: number, newIndex: number) => void;
  removeStat: (index: number) => Promise<void>;
  restoreStat: (stat: StatDraft, archivedIndex: number) => void;
}

/** Edits the form's lists of stats. Nothing is written until the form is saved. */
export function useStatList(
  { control, getValues }: ProjectFormApi,
  statsWithEntries: StatDraft[],
): StatList {
  const { dialogs } = useDependencies();
  const { languageTag } = useLocale();
  const active = useFieldArray({ control, name: 'activeStats' });
  const archived = useFieldArray({ control, name: 'archivedStats' });
  const [isBlocked, setIsBlocked] = useState(false);
  const isDialogOpenRef = useRef(false);

  /** Returns false if the limit blocks the stat. */
  function activateStat(stat: StatDraft): boolean {
    const isFull = active.fields.length >= MAX_ACTIVE_STAT_COUNT;
    setIsBlocked(isFull);
    if (isFull) return false;

    const usedColors = active.fields.map((field) => field.color);
    const color = pickStatColor(usedColors, stat.color);
    active.append(toStatFormValues({ ...stat, color }, languageTag), {
      shouldFocus: stat.name === '',
    });
    return true;
  }

  async function removeStat(index: number): Promise<void> {
    // The answer to a second dialog would remove whichever stat has moved to `index` by then.
    if (isDialogOpenRef.current) return;

    const storedStat = statsWithEntries.find(
      ({ statId }) => statId === active.fields[index]?.statId,
    );
    if (storedStat) {
      const name =
        statNameSchema.safeParse(getValues(`activeStats.${index}.name`)).data ?? storedStat.name;
      isDialogOpenRef.current = true;
      const action = await dialogs.showDialog({
        title: `Remove ${name}?`,
        message: 'Archive it to keep its history, or delete it along with its entries.',
        cancelLabel: 'Cancel',
        actions: [DELETE_ACTION, ARCHIVE_ACTION],
      });
      isDialogOpenRef.current = false;
      if (!action) return;
      if (action === ARCHIVE_ACTION) archived.append({ ...storedStat, name, archived: true });
    }
    active.remove(index);
    setIsBlocked(false);
  }

  return {
    activeStatKeys: active.fields.map((field) => field.id),
    archivedStats: archived.fields,
    limitMessage: isBlocked ? `A project can have up to ${MAX_ACTIVE_STAT_COUNT} stats` : undefined,
    addStat: () => activateStat(createStatDraft()),
    moveStat: active.move,
    removeStat,
    restoreStat(stat, archivedIndex) {
      if (activateStat(stat)) archived.remove(archivedIndex);
    },
  };
}

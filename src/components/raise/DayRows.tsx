import { type ReactElement, use } from 'react';

import { useFieldLink } from '@/hooks/useFieldLink';
import { type CountField, useDayFields } from '@/hooks/useJobFields';

import { CompactStepper } from './CompactStepper';
import { ComparisonContext, JobRow, RowHeading } from './JobRow';

interface DayRowProps {
  path: 'workdaysWeek' | 'remoteDaysWeek';
  label: string;
  caption: string;
  currentField: CountField;
  newField: CountField;
}

function DayRow({ path, label, caption, currentField, newField }: DayRowProps): ReactElement {
  const { isTodayLocked } = use(ComparisonContext);
  const { isLinked, removeLink } = useFieldLink(path);

  function changeCurrentCount(dayCount: number): void {
    currentField.onChange(dayCount);
    if (isLinked()) newField.onChange(dayCount);
  }

  function changeNewCount(dayCount: number): void {
    removeLink();
    newField.onChange(dayCount);
  }

  return (
    <JobRow heading={<RowHeading label={label} caption={caption} />}>
      <CompactStepper
        {...currentField}
        label={`${label} today`}
        isLocked={isTodayLocked}
        onChange={changeCurrentCount}
      />
      <CompactStepper {...newField} label={`${label} with raise`} onChange={changeNewCount} />
    </JobRow>
  );
}

export function DayRows(): ReactElement {
  const currentDays = useDayFields('currentJob');
  const newDays = useDayFields('newJob');

  return (
    <>
      <DayRow
        path="workdaysWeek"
        label="Workdays"
        caption="a week"
        currentField={currentDays.workdays}
        newField={newDays.workdays}
      />
      <DayRow
        path="remoteDaysWeek"
        label="Remote days"
        caption="no commute"
        currentField={currentDays.remoteDays}
        newField={newDays.remoteDays}
      />
    </>
  );
}

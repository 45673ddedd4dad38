import { useState } from 'react';
import { findComponentById } from '../../../functions/domain/income';
import { formatDollars } from '../../../functions/domain/money';
import { useEditAccess } from '../../hooks/use-edit-access';
import { Banner } from '../ui/Banner';
import { InclusionSheet } from './InclusionSheet';

const MAIN_CATEGORIES = ['base', 'businessNet'];

function isExcludedByDefault({ category, includePct, isOverridden }) {
  return (
    MAIN_CATEGORIES.includes(category) && includePct === 0 && !isOverridden
  );
}

/** Names each salary or business that is at 0% until the user decides, such as a director's wage. */
export function ExcludedIncomeNotices({ file, assessment }) {
  const access = useEditAccess(file.applicant);
  const [componentId, setComponentId] = useState(null);
  const editedComponent = findComponentById(assessment.components, componentId);

  return (
    <>
      {assessment.components.filter(isExcludedByDefault).map(component => (
        <Banner
          key={component.id}
          title={`${component.sourceName}: ${formatDollars(component.annualCents)} not counted`}
          message={`${component.defaultReason}. Include it if it continues.`}
          onPress={
            access.canEdit ? () => setComponentId(component.id) : undefined
          }
        />
      ))}
      {editedComponent && (
        <InclusionSheet
          file={file}
          assessment={assessment}
          component={editedComponent}
          disabledReason={access.disabledReason}
          onClose={() => setComponentId(null)}
        />
      )}
    </>
  );
}

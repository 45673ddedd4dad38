import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { findComponentById } from '../../../functions/domain/income';
import { useEditAccess } from '../../hooks/use-edit-access';
import { Banner } from '../ui/Banner';
import { InclusionSheet } from './InclusionSheet';
import { IncomeSources } from './IncomeSources';

/** The components of `assessment`, which was made from `file`, with the sheet that changes a percentage. */
export function InclusionSettings({ file, assessment }) {
  const access = useEditAccess(file.applicant);
  const [componentId, setComponentId] = useState(null);
  const component = findComponentById(assessment.components, componentId);

  return (
    <>
      <IncomeSources
        components={assessment.components}
        sources={assessment.sources}
        annualIncomeCents={assessment.annualIncomeCents}
        onEditInclusion={
          access.canEdit ? ({ id }) => setComponentId(id) : undefined
        }
      />
      {access.isOwner && !access.canEdit && (
        <Banner tone="neutral" icon={Lock} message={access.disabledReason} />
      )}
      {component && (
        <InclusionSheet
          file={file}
          assessment={assessment}
          component={component}
          disabledReason={access.disabledReason}
          onClose={() => setComponentId(null)}
        />
      )}
    </>
  );
}

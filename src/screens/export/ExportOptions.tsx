import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RunningExportBanner } from '../../components/RunningExportBanner';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import {
  ASPECTS,
  computeCrop,
  isAlreadyVertical,
  type Aspect,
} from '../../domain/crop';
import { getKeptMs, type Project } from '../../domain/project';
import { createRenderPlan } from '../../domain/renderPlan';
import { useIsSourceMissing } from '../../hooks/useIsSourceMissing';
import { useRunningJob } from '../../hooks/useRecords';
import { spacing } from '../../theme/tokens';
import { AspectOption } from './AspectOption';
import { CropPreview } from './CropPreview';
import { ExportDetails } from './ExportDetails';

interface ExportOptionsProps {
  project: Project;
  initialAspect: Aspect;
  onStart(aspect: Aspect): void;
}

export function ExportOptions({
  project,
  initialAspect,
  onStart,
}: ExportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [aspect, setAspect] = useState(initialAspect);
  const isSourceMissing = useIsSourceMissing(project);
  const isBlocked = useRunningJob() !== undefined;
  const plan = createRenderPlan(project, aspect, getKeptMs(project));
  const blockerCode = isSourceMissing
    ? 'SOURCE_MISSING'
    : isBlocked && 'EXPORT_RUNNING';

  return (
    <>
      <RunningExportBanner />
      <ScreenBody style={styles.body}>
        <CropPreview project={project} crop={plan.crop} />
        <Row role="radiogroup" gap={10}>
          {ASPECTS.map(option => (
            <AspectOption
              key={option}
              aspect={option}
              outputSize={computeCrop(project, option)}
              isChecked={option === aspect}
              onPress={() => setAspect(option)}
            />
          ))}
        </Row>
        {isAlreadyVertical(project) && (
          <Notice
            tone="accent"
            icon="phone-portrait-outline"
            title={t('export.alreadyVertical')}
          />
        )}
        <ExportDetails project={project} estimatedBytes={plan.estimatedBytes} />
      </ScreenBody>
      <ScreenFooter>
        {blockerCode ? (
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            title={t(`errors.${blockerCode}`)}
          />
        ) : (
          <Footnote
            icon="information-circle-outline"
            text={t('export.keepOpen')}
          />
        )}
        <Button
          label={t('export.start')}
          disabled={Boolean(blockerCode)}
          onPress={() => onStart(aspect)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Footnote } from '../../components/Footnote';
import { Message } from '../../components/Message';
import { ProgressSheet } from '../../components/ProgressSheet';
import { RunningExportBanner } from '../../components/RunningExportBanner';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import type { Project } from '../../domain/project';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useRecords } from '../../hooks/useRecords';
import { EmptyIllustration } from './EmptyIllustration';
import { ExportsSheet } from './ExportsSheet';
import { PermissionBanner } from './PermissionBanner';
import { ProjectList } from './ProjectList';
import { ProjectsHeader } from './ProjectsHeader';
import { useVideoImport } from './useVideoImport';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const projects = useRecords(records => records.projects);
  const importPhase = useStore(services.imports.state, state => state.phase);
  const { importVideo, refusalCode, dismissRefusal } = useVideoImport();
  const [projectToDelete, setProjectToDelete] = useState<Project>();
  const [exportsProject, setExportsProject] = useState<Project>();

  function renderOverlay(): ReactElement | undefined {
    if (importPhase === 'reading') {
      return (
        <ProgressSheet
          title={t('import.progressTitle')}
          detail={t('import.progressDetail')}
          onCancel={() => services.imports.cancelImport()}
        />
      );
    }
    if (refusalCode) {
      return (
        <Dialog
          icon="alert-circle-outline"
          title={t('import.refusedTitle')}
          detail={t(`errors.${refusalCode}`)}
          confirmLabel={t('import.chooseAnother')}
          onConfirm={importVideo}
          onCancel={dismissRefusal}
        />
      );
    }
    if (projectToDelete) {
      const { id, name, status } = projectToDelete;
      const detailKey =
        status === 'exporting' ? 'deleteDetailExporting' : 'deleteDetail';
      return (
        <Dialog
          isDestructive
          icon="trash-outline"
          title={t('projects.deleteTitle')}
          detail={t(`projects.${detailKey}`, { name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setProjectToDelete(undefined);
            runAction(services.projects.deleteProject(id));
          }}
          onCancel={() => setProjectToDelete(undefined)}
        />
      );
    }
    return (
      exportsProject && (
        <ExportsSheet
          project={exportsProject}
          onClose={() => setExportsProject(undefined)}
        />
      )
    );
  }

  return (
    <Screen overlay={renderOverlay()}>
      <ProjectsHeader />
      <PermissionBanner />
      <RunningExportBanner />
      {projects.length > 0 ? (
        <ProjectList
          projects={projects}
          onDelete={setProjectToDelete}
          onShowExports={setExportsProject}
        />
      ) : (
        <ScreenBody style={styles.emptyBody}>
          <Message
            illustration={<EmptyIllustration />}
            title={t('projects.emptyTitle')}
            detail={t('projects.emptyDetail')}
          />
        </ScreenBody>
      )}
      <ScreenFooter>
        {projects.length === 0 && (
          <Footnote icon="lock-closed" text={t('projects.privacyNote')} />
        )}
        <Button
          icon="add"
          label={t('import.action')}
          isBusy={importPhase !== 'idle'}
          onPress={importVideo}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyBody: { justifyContent: 'center' },
});

import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '@/data/services';
import type { LocalFile } from '@/file-ports';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { FieldFrame } from '@/ui/form/field';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { limits } from '@scheduling/domain/api/limits';
import { formatFileSize } from '@scheduling/domain/text/format-file-size';

import { CameraDialog } from './camera-dialog';
import type { FileChoice } from './use-file-choice';

export function FileField({ choice, isDisabled }: { choice: FileChoice; isDisabled: boolean }) {
  const { camera, openSettings } = useServices();
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'unavailable'>('closed');
  const hint = choice.isPreparing
    ? 'Preparing the file…'
    : `A photo, or a PDF of up to ${formatFileSize(limits.documentBytes)}`;

  async function openCamera() {
    setCameraState((await camera.requestAccess()) ? 'open' : 'unavailable');
  }

  function acceptPhoto(uri: string) {
    setCameraState('closed');
    choice.acceptPhoto(uri);
  }

  return (
    <FieldFrame label="File" hint={hint} problem={choice.problem}>
      {choice.file && <ChosenFile file={choice.file} />}
      {cameraState === 'unavailable' && !choice.file && (
        <Notice
          tone="accent"
          message="The camera is not available. Choose a photo from your library or a PDF instead."
          action={openSettings ? { label: 'Open Settings', onPress: openSettings } : undefined}
        />
      )}
      <Row wrap>
        <Button label="Camera" icon={Camera} fill isDisabled={isDisabled} onPress={openCamera} />
        <Button
          label="Library"
          icon={Images}
          fill
          isDisabled={isDisabled}
          onPress={choice.pickPhoto}
        />
        <Button label="PDF" icon={FileText} fill isDisabled={isDisabled} onPress={choice.pickPdf} />
      </Row>
      {cameraState === 'open' && (
        <CameraDialog
          onAccept={acceptPhoto}
          onError={() => setCameraState('unavailable')}
          onClose={() => setCameraState('closed')}
        />
      )}
    </FieldFrame>
  );
}

function ChosenFile({ file }: { file: LocalFile }) {
  const isPhoto = file.mimeType === 'image/jpeg';
  return (
    <RowGroup>
      <ListRow
        title={isPhoto ? 'Photo' : file.name}
        subtitle={formatFileSize(file.sizeBytes)}
        icon={isPhoto ? undefined : FileText}
        leading={isPhoto && <Image source={{ uri: file.uri }} alt="" style={styles.thumbnail} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: 4 } });

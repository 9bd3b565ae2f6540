import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/data/services';
import { Button } from '@/ui/button';
import { toOptions } from '@/ui/choice';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-time-fields';
import { FormBody } from '@/ui/form/form-body';
import { TextField } from '@/ui/form/text-field';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { FormError, useShapeForm } from '@/ui/form/use-shape-form';
import { Column, Row } from '@/ui/layout';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { type Document, documentEndpoints } from '@scheduling/domain/api/documents';
import { getReplacedId } from '@scheduling/domain/documents/renewal';

import { documentTypeLabels } from '../document-badges';
import { useOwnDocuments } from '../employee/use-own-documents';

import { FileField } from './file-field';
import { useDocumentUpload } from './use-document-upload';
import { useFileChoice } from './use-file-choice';

export function UploadScreen() {
  const { basedOn, title = '' } = useLocalSearchParams<{ basedOn?: string; title?: string }>();
  const query = useOwnDocuments();
  return (
    <Screen title="Upload document">
      <WhenLoaded query={query}>
        {(documents) => (
          <UploadForm previous={documents.find(({ id }) => id === basedOn)} title={title} />
        )}
      </WhenLoaded>
    </Screen>
  );
}

function UploadForm({ previous, title }: { previous: Document | undefined; title: string }) {
  // Every retry uses this id, so it can never make a second document.
  const [id] = useState(useServices().createUuid);
  const choice = useFileChoice();
  const upload = useDocumentUpload(id);
  const createDocument = useSaveAndClose(
    documentEndpoints.createDocument,
    'Document sent for review',
  );

  const form = useShapeForm({
    shape: documentEndpoints.createDocument.input,
    defaultValues: {
      id,
      type: previous?.type ?? 'certificate',
      title: previous?.title ?? title,
      issuedOn: null,
      expiresOn: null,
      replacesId: previous && getReplacedId(previous),
    },
    async onSubmit(input) {
      if (choice.isPreparing)
        throw new FormError({ file: 'The file is not ready yet. Try again.' });
      if (!choice.file) throw new FormError({ file: 'Add a photo or a PDF first.' });
      await upload.mutateAsync(choice.file);
      await createDocument(input);
    },
  });
  const canRetry = form.formState.errors.root !== undefined && !upload.isIdle;

  const progress = upload.isPending && (
    <Row>
      <Column fill>
        <Progress label="Uploading" fraction={upload.progress} />
      </Column>
      <Button label="Cancel" variant="plain" onPress={upload.cancel} />
    </Row>
  );

  return (
    <FormBody
      form={form}
      submitLabel={canRetry ? 'Retry upload' : 'Upload'}
      hasOtherInput={choice.file !== undefined}
      isCancellable={upload.isPending}
      footer={progress}
    >
      <FileField choice={choice} isDisabled={form.formState.isSubmitting} />
      <ChoiceField form={form} name="type" label="Type" options={toOptions(documentTypeLabels)} />
      <TextField form={form} name="title" label="Title" />
      <DateField form={form} name="issuedOn" label="Issue date" isOptional />
      <DateField form={form} name="expiresOn" label="Expiry date" isOptional />
    </FormBody>
  );
}

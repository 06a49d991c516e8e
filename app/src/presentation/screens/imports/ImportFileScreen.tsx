import type { ReactNode } from 'react';
import type { PickedFile } from '../../../domain';
import {
  Button,
  Card,
  Column,
  Empty,
  Notice,
  Screen,
  Text,
} from '../../components';
import { useAppNavigation, useSite } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { FilePreview } from './FilePreview';
import { daysOf } from './import-words';
import { UploadProgress } from './UploadProgress';
import { type FileImport, useFileImport } from './useFileImport';
import { useFilePicker } from './useFilePicker';

function Content({
  file,
  job,
}: {
  file: PickedFile;
  job: FileImport;
}): ReactNode {
  const { site } = useSite();
  const { preview, failure, isDone } = job;
  const name = file.isNameless ? 'your file' : file.name;
  const subject = file.isNameless ? 'Your file' : file.name;

  if (preview && isDone) {
    return (
      <Empty
        icon="check"
        tone="good"
        title="Added to your history"
        message={`${daysOf(preview, site.timezone)} now counts in your graphs, costs and comparisons. You can undo this at any time.`}
      />
    );
  }
  if (preview) return <FilePreview fileName={name} preview={preview} />;
  if (!failure) {
    return (
      <Empty
        icon="file-search-outline"
        title={subject}
        message="You will see what it holds before anything is added."
      />
    );
  }
  return (
    <>
      <Notice
        tone="bad"
        title={`${subject} could not be ${failure.isAboutFile ? 'read' : 'sent'}`}
        message="Nothing was added to your history."
      />
      <Card>
        <Text selectable>{failure.message}</Text>
      </Card>
    </>
  );
}

function NextStep({ job }: { job: FileImport }): ReactNode {
  const navigation = useAppNavigation();
  const picker = useFilePicker(file =>
    navigation.replace('ImportFile', { file }),
  );
  const { preview, sent, failure, isDone } = job;

  if (sent !== undefined) {
    const work = preview ? 'Adding it to your history' : 'Reading the file';
    return <UploadProgress sent={sent} work={work} />;
  }
  if (isDone) return <Button label="Done" onPress={navigation.goBack} />;
  if (preview) {
    return (
      <Column gap="gutter">
        {failure && <Notice tone="bad" message={failure.message} />}
        <Button label="Import this file" onPress={job.confirm} />
      </Column>
    );
  }
  return failure?.isAboutFile ? (
    <Button
      label="Choose another file"
      onPress={picker.run}
      isPending={picker.isPending}
    />
  ) : (
    <Button label="Try again" onPress={job.read} />
  );
}

export function ImportFileScreen({
  route,
}: ScreenProps<'ImportFile'>): ReactNode {
  const { file } = route.params;
  const job = useFileImport(file);
  return (
    <Screen
      title="Import a file"
      canRefresh={false}
      footer={<NextStep job={job} />}
    >
      <Content file={file} job={job} />
    </Screen>
  );
}

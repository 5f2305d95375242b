import Button from '../Button';
import Notice from '../Notice';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';
import Form from './Form';

/** A screen of fields with one Save button. `editor` is the result of `useOperationForm`. */
const FormScreen = ({editor, saveLabel = 'Save', children, ...screenProps}) => {
  const serverError = editor.editedOperation?.error;
  return (
    <Form form={editor.form}>
      <Screen footer={<Button label={saveLabel} onPress={editor.handleSave} />} {...screenProps}>
        <ScrollBody>
          {serverError && (
            <Notice tone="danger" icon="alert-circle-outline" message={serverError.message} />
          )}
          {children}
        </ScrollBody>
      </Screen>
    </Form>
  );
};

export default FormScreen;

export { FormField } from './form-field';
export { FormScreen } from './form-screen';
export { useFailureMessage } from './use-failure-message';
export { useSubmission, type RefusedFields, type Submission } from './use-submission';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeError, translate } from '../../utils/translation';

function describeLimit(issue) {
  const isText = issue.origin === 'string';
  if (issue.code === 'too_big') {
    return translate(isText ? 'validation.tooLong' : 'validation.tooLarge', {
      limit: issue.maximum,
    });
  }
  return translate(isText ? 'validation.tooShort' : 'validation.tooSmall', {
    limit: issue.minimum,
  });
}

/** Returns the user's words for a zod issue. */
function describeIssue(issue) {
  if (
    issue.input == null ||
    issue.input === '' ||
    issue.input === false ||
    issue.input.length === 0
  ) {
    return translate('validation.required');
  }
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    return describeLimit(issue);
  }
  return translate(`validation.formats.${issue.format}`, {
    defaultValue: translate('validation.invalid'),
  });
}

/** Trims text as the server does. Every character of a password is significant. */
function trimValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' && !/password/i.test(name)
        ? value.trim()
        : value,
    ])
  );
}

/**
 * A react-hook-form form that validates with a generated request `schema` and sends with `onSubmit`.
 *
 * The result also has `submit` and `schema`. A rejected `onSubmit` keeps the values and shows the
 * error: beside its field if the server or `fieldsByErrorCode` names one, otherwise in FormError.
 */
export function useApiForm({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
}) {
  const resolveValues = zodResolver(schema, { error: describeIssue });
  const form = useForm({
    defaultValues,
    resolver: (values, context, options) =>
      resolveValues(trimValues(values), context, options),
  });

  function showError(error) {
    const invalidNames = Object.keys(error.fields ?? {}).filter(
      (name) => name in defaultValues
    );
    invalidNames.forEach((name) =>
      form.setError(name, { message: translate('validation.invalid') })
    );
    if (invalidNames.length === 0) {
      form.setError(fieldsByErrorCode[error.code] ?? 'root', {
        message: describeError(error),
      });
    }
  }

  const submitValues = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  });

  const { isSubmitting } = form.formState;
  return {
    ...form,
    schema,
    submit: () => (isSubmitting ? undefined : submitValues()),
  };
}

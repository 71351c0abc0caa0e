import type { InputViolation } from '@Domain/inputSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import { useFormatter } from './useFormatter';

/** A react-hook-form resolver for a schema from `inputSchemas`, with translated messages. */
export function useFormResolver<Values extends FieldValues>(
  schema: z.ZodType<Values, z.ZodTypeDef, Values>,
): Resolver<Values> {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  function translateViolation(violation: InputViolation): string {
    switch (violation.rule) {
      case 'required':
        return t('common.required');
      case 'tooLong':
        return t('common.tooLong', { max: formatNumber(violation.max) });
      case 'weekdayRequired':
        return t('routineEditor.weekdayRequired');
    }
  }

  return zodResolver(schema, {
    path: [],
    async: false,
    // Every custom issue of `inputSchemas` has an `InputViolation` as its `params`.
    errorMap: (issue, { defaultError }) => ({
      message:
        issue.code === 'custom' ? translateViolation(issue.params as InputViolation) : defaultError,
    }),
  });
}

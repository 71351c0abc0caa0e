import type { FileProblem } from '@Services/Backup/fileError';
import { shortenName } from '@Services/Backup/importText';
import { MAX_BYTES, MEGABYTE } from '@Services/Backup/sizeLimits';
import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';

const KILOBYTE = 1000;
const GIGABYTE = 1000 * MEGABYTE;
const MAX_QUOTED_LENGTH = 40;

export function useFileLabels() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  function getSizeLabel(byteCount: number): string {
    const formatIn = (unitBytes: number) =>
      formatNumber(Math.ceil((byteCount * 10) / unitBytes) / 10);
    if (byteCount >= GIGABYTE) return `${formatIn(GIGABYTE)} GB`;
    if (byteCount >= MEGABYTE) return `${formatIn(MEGABYTE)} MB`;
    return `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`;
  }

  function getProblemMessage(problem: FileProblem): string {
    if (problem.code === 'tooLarge') {
      const limit = getSizeLabel(MAX_BYTES[problem.subject]);
      return t(`fileProblems.tooLarge.${problem.subject}`, { limit });
    }
    const value = 'value' in problem ? shortenName(problem.value, MAX_QUOTED_LENGTH) : '';
    return t(`fileProblems.${problem.code}`, { replace: { ...problem, value } });
  }

  return { getSizeLabel, getProblemMessage };
}

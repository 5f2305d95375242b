import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {formatDate} from '../../utils/dates';

/**
 * @param {import('../../services/api/schema').components['schemas']['GstSettingSave']} body
 * @param {object} [replacedSetting] The stored row with the same `effective_from`.
 */
export const saveGstSetting = (body, replacedSetting) => ({
  request: buildRequest('POST', '/gst-settings', {body}),
  summary: {
    title: 'GST settings changed',
    detail: `From ${formatDate(body.effective_from)}`,
    icon: 'file-percent-outline',
  },
  optimistic_changes: [
    replacedSetting
      ? updateRecord('gst_settings', replacedSetting.id, {...body, id: replacedSetting.id})
      : insertRecord('gst_settings', body),
  ],
});

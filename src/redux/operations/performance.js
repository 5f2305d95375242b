import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {describeRecordPeriod} from '../../utils/performance';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildGoalSummary = (title, goal) => ({title, detail: goal.title, icon: 'flag-outline'});

const buildReviewSummary = (title, review) => ({
  title,
  detail: describeRecordPeriod(review),
  icon: 'star-outline',
});

/** @param {Schemas['GoalCreate']} body */
export const createGoal = body => ({
  request: buildRequest('POST', '/goals', {body}),
  summary: buildGoalSummary('New goal', body),
  optimistic_changes: [insertRecord('goals', body)],
});

/** @param {Schemas['GoalUpdate']} body */
export const updateGoal = (goal, body) => ({
  request: buildRequest('PATCH', '/goals/{goal_id}', {params: {goal_id: goal.id}, body}),
  summary: buildGoalSummary('Goal changed', goal),
  optimistic_changes: [updateRecord('goals', goal.id, body)],
});

export const deleteGoal = goal => ({
  request: buildRequest('DELETE', '/goals/{goal_id}', {params: {goal_id: goal.id}}),
  summary: buildGoalSummary('Goal removed', goal),
  optimistic_changes: [deleteRecord('goals', goal.id)],
});

/** @param {Schemas['PerformanceReviewCreate']} body */
export const createReview = (reviewerUserId, body) => ({
  request: buildRequest('POST', '/performance-reviews', {body}),
  summary: buildReviewSummary('New review', body),
  optimistic_changes: [
    insertRecord('performance_reviews', {
      ...body,
      status: 'draft',
      reviewer_user_id: reviewerUserId,
    }),
  ],
});

/** @param {Schemas['PerformanceReviewUpdate']} body */
export const updateReview = (review, body) => ({
  request: buildRequest('PATCH', '/performance-reviews/{review_id}', {
    params: {review_id: review.id},
    body,
  }),
  summary: buildReviewSummary('Review changed', review),
  optimistic_changes: [updateRecord('performance_reviews', review.id, body)],
});

export const shareReview = review => ({
  request: buildRequest('POST', '/performance-reviews/{review_id}/share', {
    params: {review_id: review.id},
  }),
  summary: buildReviewSummary('Review shared', review),
  optimistic_changes: [updateRecord('performance_reviews', review.id, {status: 'shared'})],
});

export const deleteReview = review => ({
  request: buildRequest('DELETE', '/performance-reviews/{review_id}', {
    params: {review_id: review.id},
  }),
  summary: buildReviewSummary('Review removed', review),
  optimistic_changes: [deleteRecord('performance_reviews', review.id)],
});

/** The user's words for the API's error codes. A code that is not listed shows `unknown`. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network_error: 'We couldn’t reach Plainstake. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  throttled: 'Too many tries. Wait a few minutes, then try again.',
  service_unavailable: 'Plainstake is briefly unavailable. Please try again soon.',
  request_too_large: 'That’s too long to send. Shorten it and try again.',
  not_found: 'That no longer exists.',

  email_unavailable: 'We couldn’t send the e-mail. Please try again in a moment.',
  email_unchanged: 'That’s already your address.',
  email_in_use: 'Another Plainstake account uses that address.',
  code_incorrect: 'That code isn’t right. Check the latest e-mail and try again.',
  code_expired: 'That code has expired or was already used. Send a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Send a new code.',
  identity_token_invalid: 'We couldn’t confirm that sign-in. Try again, or use your e-mail.',
  identity_email_unverified: 'That account has no verified address. Use your e-mail instead.',
  identity_provider_disabled: 'That way to sign in is turned off. Use your e-mail instead.',
  identity_provider_unavailable: 'That sign-in service isn’t answering. Try again, or use your e-mail.',
  currency_unavailable: 'We have no exchange rate for that currency right now.',

  alert_limit_reached: 'You’ve reached the limit of active alerts. Pause or delete one, then try again.',
  alert_storage_full: 'There’s no room for another alert. Delete some old alerts first.',
  symbol_not_found: 'We don’t have prices for that symbol.',

  login_cancelled: 'The sign-in was cancelled, so nothing changed.',
  login_failed: 'Your broker didn’t accept the sign-in, so nothing changed.',
  login_expired: 'The sign-in page expired, so nothing changed.',
  broker_unavailable: 'Your broker isn’t answering right now. Please try again soon.',

  target_date_past: 'Pick a date in the future.',
  account_not_found: 'One of those accounts is no longer linked.',
  goal_limit_reached: 'You’ve reached the limit on goals. Delete one to add another.',

  connection_read_only: 'This connection is read-only. Turn on trading to place orders.',
  connection_needs_reauth: 'Your broker needs you to sign in again first.',
  connection_removed: 'That account is no longer linked.',
  price_unavailable: 'We have no current price for this right now, so nothing was sent. Please try again soon.',
  review_outdated: 'These orders changed. Check them before you confirm.',
  order_in_transit: 'This order is still on its way to your broker. Try again in a moment.',
} as const;

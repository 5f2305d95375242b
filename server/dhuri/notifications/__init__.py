"""The outbox for e-mail and SMS, and each user's inbox."""

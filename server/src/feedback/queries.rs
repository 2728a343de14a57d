use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::Feedback;

pub async fn insert_feedback(
    transaction: &mut PgConnection,
    feedback: &Feedback,
    user_id: Option<Uuid>,
    reply_to: Option<&str>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO feedback (user_id, email, subject, text, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        user_id,
        reply_to,
        feedback.subject,
        feedback.text,
        now
    )
    .execute(transaction)
    .await?;
    Ok(())
}

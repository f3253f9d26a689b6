//! Queries on the `feedback` table, which is also the mail outbox.

use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::Result;
use crate::database::{run_with_connection, run_with_timeout};
use crate::feedback::{FeedbackCategory, FeedbackItem};

pub enum InsertOutcome {
    Inserted,
    Duplicate,
}

/// A stored item that has not been mailed yet.
pub struct PendingFeedback {
    pub id: Uuid,
    pub category: FeedbackCategory,
    pub message: String,
    pub point_id: Option<String>,
    pub section_id: Option<String>,
    pub app_version: String,
    pub data_version: String,
    pub created_at: DateTime<Utc>,
    pub attempt_count: i32,
}

/// Stores `item` unless its id exists, and returns after the commit. A concurrent insert of the
/// same id waits for the first one to commit.
pub async fn insert_feedback(pool: &PgPool, item: &FeedbackItem) -> Result<InsertOutcome> {
    let query = sqlx::query!(
        "INSERT INTO feedback
             (id, category, message, point_id, section_id, app_version, data_version, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (id) DO NOTHING",
        item.id,
        item.category as _,
        item.message as _,
        item.point_id as _,
        item.section_id as _,
        item.app_version as _,
        item.data_version as _,
        item.created_at,
    );
    let result = run_with_connection(pool, async |connection| {
        run_with_timeout(query.execute(connection)).await
    })
    .await?;
    match result.rows_affected() {
        0 => Ok(InsertOutcome::Duplicate),
        _ => Ok(InsertOutcome::Inserted),
    }
}

/// Locks the row that has been due the longest. Other workers skip it until `transaction` ends,
/// which includes the death of this process.
pub async fn claim_pending_feedback(
    transaction: &mut PgTransaction<'_>,
) -> Result<Option<PendingFeedback>> {
    let query = sqlx::query_as!(
        PendingFeedback,
        r#"SELECT id, category AS "category: FeedbackCategory", message, point_id, section_id,
                  app_version, data_version, created_at, attempt_count
           FROM feedback
           WHERE mailed_at IS NULL AND next_attempt_at <= now()
           ORDER BY next_attempt_at
           LIMIT 1
           FOR UPDATE SKIP LOCKED"#
    );
    run_with_timeout(query.fetch_optional(&mut **transaction)).await
}

pub async fn mark_as_mailed(transaction: &mut PgTransaction<'_>, id: Uuid) -> Result<()> {
    let query = sqlx::query!(
        "UPDATE feedback
         SET attempt_count = attempt_count + 1, mailed_at = clock_timestamp()
         WHERE id = $1",
        id,
    );
    run_with_timeout(query.execute(&mut **transaction)).await?;
    Ok(())
}

pub async fn schedule_retry(
    transaction: &mut PgTransaction<'_>,
    id: Uuid,
    delay: Duration,
) -> Result<()> {
    // now() is the start of the transaction, which precedes the failed attempt.
    let query = sqlx::query!(
        "UPDATE feedback
         SET attempt_count = attempt_count + 1,
             next_attempt_at = clock_timestamp() + make_interval(secs => $2)
         WHERE id = $1",
        id,
        delay.as_secs_f64(),
    );
    run_with_timeout(query.execute(&mut **transaction)).await?;
    Ok(())
}

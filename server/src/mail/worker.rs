use std::time::Duration;

use sqlx::{Connection, PgConnection, PgPool};
use tokio::time::sleep;
use tokio_util::sync::CancellationToken;
use tracing::{error, info, warn};

use super::Mailer;
use crate::Result;
use crate::database::{run_with_connection, run_with_timeout};
use crate::outbox::{claim_pending_feedback, mark_as_mailed, schedule_retry};

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const INITIAL_RETRY_DELAY: Duration = Duration::from_secs(5);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(15);

enum PollOutcome {
    Attempted,
    NothingDue,
}

/// Mails pending feedback until `shutdown` is cancelled. An attempt in progress is finished first.
pub async fn run_mail_worker(pool: &PgPool, mailer: &Mailer, shutdown: &CancellationToken) {
    while !shutdown.is_cancelled() {
        let operation = async |connection: &mut PgConnection| poll_outbox(connection, mailer).await;
        match run_with_connection(pool, operation).await {
            Ok(PollOutcome::Attempted) => continue,
            Ok(PollOutcome::NothingDue) => {}
            Err(error) => error!(%error, "cannot process the outbox"),
        }
        shutdown.run_until_cancelled(sleep(POLL_INTERVAL)).await;
    }
}

/// Claims one due item, sends it and records the result, all in one transaction.
async fn poll_outbox(connection: &mut PgConnection, mailer: &Mailer) -> Result<PollOutcome> {
    let mut transaction = run_with_timeout(connection.begin()).await?;
    let Some(feedback) = claim_pending_feedback(&mut transaction).await? else {
        return Ok(PollOutcome::NothingDue);
    };

    match mailer.send_feedback(&feedback).await {
        Ok(()) => {
            info!(id = %feedback.id, "mailed feedback");
            mark_as_mailed(&mut transaction, feedback.id).await?;
        }
        Err(error) => {
            let retry_delay = compute_retry_delay(feedback.attempt_count);
            warn!(id = %feedback.id, %error, ?retry_delay, "cannot mail feedback");
            schedule_retry(&mut transaction, feedback.id, retry_delay).await?;
        }
    }
    run_with_timeout(transaction.commit()).await?;
    Ok(PollOutcome::Attempted)
}

fn compute_retry_delay(previous_attempt_count: i32) -> Duration {
    let factor = 2_u32.saturating_pow(previous_attempt_count.unsigned_abs());
    (INITIAL_RETRY_DELAY * factor).min(MAX_RETRY_DELAY)
}

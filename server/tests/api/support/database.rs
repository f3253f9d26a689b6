use sqlx::{PgPool, PgTransaction, query, query_scalar};

pub async fn count_feedback(pool: &PgPool) -> i64 {
    fetch_count(pool, "SELECT count(*) FROM feedback").await
}

pub async fn count_mailed(pool: &PgPool) -> i64 {
    fetch_count(pool, "SELECT count(mailed_at) FROM feedback").await
}

pub async fn fetch_messages(pool: &PgPool) -> Vec<String> {
    query_scalar("SELECT message FROM feedback ORDER BY received_at")
        .fetch_all(pool)
        .await
        .unwrap()
}

/// Blocks the server's inserts until the returned transaction ends.
pub async fn lock_feedback_table(pool: &PgPool) -> PgTransaction<'static> {
    let mut transaction = pool.begin().await.unwrap();
    query("LOCK TABLE feedback IN EXCLUSIVE MODE")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

pub async fn count_blocked_queries(pool: &PgPool) -> i64 {
    let sql = "SELECT count(*) FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'";
    fetch_count(pool, sql).await
}

async fn fetch_count(pool: &PgPool, sql: &'static str) -> i64 {
    query_scalar(sql).fetch_one(pool).await.unwrap()
}

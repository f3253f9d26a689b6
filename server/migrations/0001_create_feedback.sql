CREATE TYPE feedback_category AS ENUM ('suggestion', 'error', 'wrong_information');

-- The table is also the mail outbox: a row is pending while mailed_at is NULL.
CREATE TABLE feedback (
    id uuid PRIMARY KEY,
    category feedback_category NOT NULL,
    message text NOT NULL,
    point_id text,
    section_id text,
    app_version text NOT NULL,
    data_version text NOT NULL,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    mailed_at timestamptz
);

CREATE INDEX feedback_pending_index ON feedback (next_attempt_at) WHERE mailed_at IS NULL;

use crate::feedback::FeedbackCategory;
use crate::outbox::PendingFeedback;

/// Contains no text of the user's. The id keeps mail clients from threading unrelated reports.
pub fn format_subject(feedback: &PendingFeedback) -> String {
    let category = match feedback.category {
        FeedbackCategory::Suggestion => "suggestion",
        FeedbackCategory::Error => "error",
        FeedbackCategory::WrongInformation => "wrong information",
    };
    format!("Limba: {category} ({})", feedback.id)
}

/// The message comes last, so that its lines cannot be mistaken for the fields.
pub fn format_body(feedback: &PendingFeedback) -> String {
    format!(
        "Point: {point_id}\n\
         Section: {section_id}\n\
         App version: {app_version}\n\
         Data version: {data_version}\n\
         Written: {created_at}\n\
         \n\
         {message}",
        point_id = feedback.point_id.as_deref().unwrap_or("(none)"),
        section_id = feedback.section_id.as_deref().unwrap_or("(none)"),
        app_version = feedback.app_version,
        data_version = feedback.data_version,
        created_at = feedback.created_at,
        message = feedback.message,
    )
}

use axum::http::StatusCode;

use crate::error::{ApiError, ErrorBody, ErrorCode};

/// Why a form was refused, as translation keys. The default is a form not yet submitted.
#[derive(Default)]
pub struct FormErrors(Option<ErrorBody>);

impl From<ApiError> for FormErrors {
    fn from(error: ApiError) -> Self {
        Self(Some(error.into_body()))
    }
}

impl FormErrors {
    pub fn status(&self) -> StatusCode {
        self.0
            .as_ref()
            .map_or(StatusCode::OK, |body| body.code.status())
    }

    pub fn find_field_error(&self, field_name: &str) -> Option<String> {
        Some(match self.0.as_ref()?.fields.get(field_name)? {
            ErrorCode::EmailTaken => "error.email_taken".to_owned(),
            _ => format!("error.invalid_{field_name}"),
        })
    }

    /// Returns the error that belongs to no single field.
    pub fn find_form_error(&self) -> Option<&'static str> {
        let body = self.0.as_ref().filter(|body| body.fields.is_empty())?;
        Some(match body.code {
            ErrorCode::InvalidCredentials => "error.invalid_credentials",
            ErrorCode::RateLimited => "error.account_locked",
            _ => "error.failed",
        })
    }
}

use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

const TOKEN_ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, Deserialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: Uuid,
}

/// Converts between a session id and its signed bearer token.
pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(TOKEN_ALGORITHM);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub(super) fn encode_token(&self, session_id: Uuid) -> anyhow::Result<String> {
        let header = Header::new(TOKEN_ALGORITHM);
        let claims = Claims { session_id };
        Ok(jsonwebtoken::encode(&header, &claims, &self.encoding_key)?)
    }

    pub(super) fn decode_token(&self, token: &str) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims.session_id)
            .map_err(|_| ApiError::new(ErrorCode::Unauthorized, "the bearer token is invalid"))
    }
}
